import { buildHome } from '../factories/home';

export const homeRoutes = { 'GET /home': () => buildHome() };
