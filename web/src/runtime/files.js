/** Hands `blob` to the browser as a download. */
export function saveFile({ blob, fileName }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  // Safari reads the URL after the current task.
  setTimeout(() => URL.revokeObjectURL(link.href));
}
