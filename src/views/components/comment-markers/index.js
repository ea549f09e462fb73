export { CommentMarkers } from './comment-markers'
export { mergeMarkers, targetOf } from './merge-markers'
