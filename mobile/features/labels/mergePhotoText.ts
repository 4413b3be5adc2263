const MIN_OVERLAP_LENGTH = 6;
/** One overlapping line can be a coincidence, such as two names that start with "Sodium". */
const MIN_OVERLAPPING_LINE_COUNT = 2;

/** Joins two parts of one line. The character at each photo's edge is often cut, so it is skipped. */
function joinOverlappingLines(left: string, right: string): string | undefined {
  const head = left.trimEnd().slice(0, -1);
  const tail = right.trimStart().slice(1);
  for (let length = tail.length; length >= MIN_OVERLAP_LENGTH; length -= 1) {
    if (head.endsWith(tail.slice(0, length))) return head + tail.slice(length);
  }
  return undefined;
}

/**
 * Adds the text of another photo. Turning a bottle shows the rest of the same lines, so a line that
 * overlaps an earlier one continues it. Other lines are appended.
 */
export function mergePhotoText(text: string, photoText: string): string {
  const lines = text.trimEnd().split('\n');
  const appendedLines: string[] = [];
  let overlapCount = 0;
  let nextIndex = 0;
  for (const photoLine of photoText.split('\n')) {
    const joinedLines = lines.slice(nextIndex).map((line) => joinOverlappingLines(line, photoLine));
    const joinedLine = joinedLines.find(Boolean);
    if (joinedLine === undefined) {
      appendedLines.push(photoLine);
      continue;
    }
    const index = nextIndex + joinedLines.indexOf(joinedLine);
    lines[index] = joinedLine;
    nextIndex = index + 1;
    overlapCount += 1;
  }
  const parts =
    overlapCount >= MIN_OVERLAPPING_LINE_COUNT
      ? [...lines, ...appendedLines]
      : [text.trimEnd(), photoText];
  return parts.join('\n').trim();
}
