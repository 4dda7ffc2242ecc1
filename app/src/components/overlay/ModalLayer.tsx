// Android and browsers stack any number of modals. iOS resolves ModalLayer.ios.tsx.
export { ModalWindow as ModalLayer } from './ModalWindow';
