export { Face } from './Face';
export { Illustration, type IllustrationName } from './Illustration';
export { LogoMark } from './LogoMark';
export { Waves } from './Waves';
