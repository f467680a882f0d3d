import { location } from './location.js';
import { maps } from './maps.js';
import { VideoPlayer } from './VideoPlayer.js';
import { WebPage } from './WebPage.js';

export const toolPlatform = { location, maps, VideoPlayer, WebPage };
