// What the Skin Analyzer and the Color Theory Analyzer share: taking a photo and saving its result.
export { AnnotatedPhoto, PhotoCrop } from './components/AnnotatedPhoto';
export { type CaptureGuide, CaptureStep } from './components/CaptureStep';
export { PhotoToolFrame } from './components/PhotoToolFrame';
export { ResultList } from './components/ResultList';
export { type SavedReportProps, SavedResultScreen } from './components/SavedResultScreen';
export { SaveResultButton } from './components/SaveResultButton';
export { estimatePixelsPerPoint, fitViewport, type Point, type Size } from './geometry';
export { type DatedResult, usePhotoResults } from './hooks/usePhotoResults';
export { type PhotoTool, type ToolPhoto, usePhotoTool } from './hooks/usePhotoTool';
export { getPhotoParent, photoResultSchema } from './schema';
