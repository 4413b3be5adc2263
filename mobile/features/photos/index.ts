export { StoredPhoto } from './components/StoredPhoto';
export { photosFeature } from './feature';
export { usePhotoPicker } from './hooks/usePhotoPicker';
export { usePhotoUri } from './hooks/usePhotoUri';
export { importJournalPhoto, importPhotoFile } from './importPhoto';
export { type Photo, photoCollection } from './schema';
