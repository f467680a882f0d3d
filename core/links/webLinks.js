const VIDEO_ID_PATTERN = /^[\w-]{11}$/;

export function isHttpsUrl(value) {
  return typeof value === 'string' && /^https:\/\/[^\s/]/i.test(value);
}

/** The player writes the id into a script unescaped, so only this form may reach it. */
export function isVideoId(value) {
  return typeof value === 'string' && VIDEO_ID_PATTERN.test(value);
}

export function getVideoUrl(videoId) {
  return `https://www.youtube.com/watch?v=${videoId}`;
}
