import appConfig from '../../app.config.js';

// The development build's native code comes from the root project; this one only serves JavaScript.
const { name, slug, scheme, version, platforms, extra } = appConfig;

export default { name, slug, scheme, version, platforms, extra };
