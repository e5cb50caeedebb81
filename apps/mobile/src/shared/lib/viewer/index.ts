export { useFileViewer, type Viewable } from './useFileViewer';
