export { Face } from './Face';
export { Illustration } from './Illustration';
export { LogoMark } from './LogoMark';
export { Waves } from './Waves';
