/** A fault in a delivered file. The message continues a sentence that starts with the file's name. */
export class AudioError extends Error {}
