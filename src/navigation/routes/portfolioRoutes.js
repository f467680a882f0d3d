import { GainBreakdownScreen } from '../../screens/GainBreakdown/GainBreakdownScreen.js';
import { ItemDetailScreen } from '../../screens/ItemDetail/ItemDetailScreen.js';
import { ItemEditorScreen } from '../../screens/ItemEditor/ItemEditorScreen.js';
import { MainScreen } from '../../screens/Main/MainScreen.js';
import { PriceScenarioScreen } from '../../screens/PriceScenario/PriceScenarioScreen.js';
import { RecordSaleScreen } from '../../screens/RecordSale/RecordSaleScreen.js';
import { SpreadsScreen } from '../../screens/Spreads/SpreadsScreen.js';
import { MODAL_OPTIONS } from '../screenOptions.js';

// A link to another item pushes a new screen and leaves the open one as it is.
const getItemRouteId = ({ params }) => params?.itemId ?? 'new';

export const PORTFOLIO_ROUTES = {
  Main: { component: MainScreen },
  ItemDetail: { component: ItemDetailScreen, getId: getItemRouteId },
  ItemEditor: { component: ItemEditorScreen, getId: getItemRouteId, options: MODAL_OPTIONS },
  RecordSale: { component: RecordSaleScreen, options: MODAL_OPTIONS },
  GainBreakdown: { component: GainBreakdownScreen },
  PriceScenario: { component: PriceScenarioScreen },
  Spreads: { component: SpreadsScreen },
};
