import { ArticleScreen } from '../../screens/Article/ArticleScreen.js';
import { AssistantScreen } from '../../screens/Assistant/AssistantScreen.js';
import { DealersScreen } from '../../screens/Dealers/DealersScreen.js';
import { GoldSilverRatioScreen } from '../../screens/GoldSilverRatio/GoldSilverRatioScreen.js';
import { ManualArticleScreen } from '../../screens/Manual/ManualArticleScreen.js';
import { ManualScreen } from '../../screens/Manual/ManualScreen.js';
import { MetalDetailScreen } from '../../screens/MetalDetail/MetalDetailScreen.js';
import { NewsScreen } from '../../screens/News/NewsScreen.js';
import { PurityCalculatorScreen } from '../../screens/PurityCalculator/PurityCalculatorScreen.js';
import { VideoScreen } from '../../screens/Video/VideoScreen.js';

export const TOOL_ROUTES = {
  Article: { component: ArticleScreen },
  Assistant: { component: AssistantScreen },
  Dealers: { component: DealersScreen },
  GoldSilverRatio: { component: GoldSilverRatioScreen },
  Manual: { component: ManualScreen },
  ManualArticle: { component: ManualArticleScreen, getId: ({ params }) => params.articleId },
  MetalDetail: { component: MetalDetailScreen },
  News: { component: NewsScreen },
  PurityCalculator: { component: PurityCalculatorScreen },
  Video: { component: VideoScreen },
};
