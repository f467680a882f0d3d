import { MainScreen } from '../../screens/Main/MainScreen.js';

export const PORTFOLIO_ROUTES = {
  Main: { component: MainScreen },
};
