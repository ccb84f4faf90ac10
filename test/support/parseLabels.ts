import {
  combineParsedLines,
  parseLabelLine,
  splitLabelLines,
} from '../../src/core/domain/notes/bip329';

export function parseLabels(text) {
  return combineParsedLines(splitLabelLines(text).map(parseLabelLine));
}
