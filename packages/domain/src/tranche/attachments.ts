export const MAX_ATTACHMENTS = 5;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const ATTACHMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export const FILE_PROBLEMS = {
  too_many_files: `A request can have at most ${MAX_ATTACHMENTS} attachments`,
  empty_file: 'This file is empty',
  file_too_large: 'This file is over 10 MB',
  wrong_file_type: 'Only PDF, JPG and PNG files can be attached',
  damaged_pdf: 'This PDF is damaged and cannot be opened. Download or scan it again',
  password_protected_pdf:
    'This PDF needs a password, so staff cannot open it. Send a copy without the password, or a photo',
  too_complex_pdf: 'This PDF takes too much work to open. Print it to a new PDF, or send a photo',
} as const;
export type FileProblem = keyof typeof FILE_PROBLEMS;
/** Those that show without opening the file. */
export type PlainFileProblem = Exclude<FileProblem, `${string}_pdf`>;

/** What is wrong with attaching a file. A size or type that is not known yet is left to the server. */
export function fileProblem(
  file: { size?: number; mime?: string },
  alreadyAttached: number,
): PlainFileProblem | null {
  if (alreadyAttached >= MAX_ATTACHMENTS) return 'too_many_files';
  if (file.size === 0) return 'empty_file';
  if (file.size !== undefined && file.size > MAX_FILE_BYTES) return 'file_too_large';
  if (file.mime !== undefined && !ATTACHMENT_TYPES.some((type) => type === file.mime))
    return 'wrong_file_type';
  return null;
}
