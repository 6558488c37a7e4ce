/** A terminal's line is redrawn as the share grows. A log file gets each step once. */
export function progressPrinter(out: NodeJS.WriteStream) {
  let lastStep = '';
  let lineIsOpen = false;
  function end() {
    if (lineIsOpen) {
      out.write('\n');
    }
    lineIsOpen = false;
  }
  function show(step: string, share?: number) {
    const isNew = step !== lastStep;
    if (isNew) {
      end();
      out.write(step);
    }
    if (out.isTTY && share !== undefined) {
      out.write(`\r${step} ${Math.floor(share * 100)}%`);
      lineIsOpen = true;
    } else if (isNew) {
      out.write('\n');
    }
    lastStep = step;
  }
  return {show, end};
}
