import moment from 'moment-timezone';
import 'moment/locale/es-us';

// Moment ends these with a period, which doubles the one that ends a sentence.
moment.updateLocale('es-us', {
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  weekdaysShort: 'dom lun mar mié jue vie sáb'.split(' '),
});

// Loading a locale makes it moment's default. Formatters choose theirs explicitly.
moment.locale('en');
