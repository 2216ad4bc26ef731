<input type="date" name="{{ spec.parameter_name }}" value="{{ spec.value|default:'' }}" aria-label="{{ spec.title }}">
