export { auth } from './auth';
export { common } from './common';
export { conversation } from './conversation';
export { errors } from './errors';
export { inbox } from './inbox';
export { more } from './more';
