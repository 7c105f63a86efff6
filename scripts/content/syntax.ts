import { printParseErrorCode, visit } from 'jsonc-parser';
import { lineAt } from './lines';

interface Slip {
  offset: number;
  cause: string;
}

const CAUSES: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  ColonExpected: 'a colon is missing after the name of a field',
  CloseBraceExpected: 'a closing } is missing',
  CloseBracketExpected: 'a closing ] is missing',
  EndOfFileExpected: 'there is more after the last closing bracket',
  InvalidCharacter: 'the text holds a tab or another control character',
  InvalidEscapeCharacter: 'the text holds a stray backslash',
  InvalidCommentToken: 'JSON has no comments',
  UnexpectedEndOfString: 'a quotation mark is missing',
  ValueExpected: 'a value is missing',
};

function slipAt(text: string, offset: number, error: ReturnType<typeof printParseErrorCode>): Slip {
  const found = text[offset] ?? '';
  // The parser notices a wrong comma only at what follows it, which is often a line later.
  const previous = text.slice(0, offset).trimEnd().length - 1;
  if (found === '،') return { offset, cause: 'this is an Arabic comma (،); between entries, type a Latin one (,)' };
  if (text[previous] === ',' && /[\]},]/.test(found)) return { offset: previous, cause: 'remove the last comma' };
  if (error === 'CommaExpected') return { offset: previous, cause: 'a comma is missing' };
  return { offset, cause: CAUSES[error] ?? `${found} is out of place; names and texts go in straight quotes (")` };
}

/** The first thing that keeps a text from being plain JSON, as `line: cause`. What follows it can't be trusted. */
export function syntaxProblem(text: string): string | undefined {
  const garbled = text.search(/[\uFFFD\0]/);
  const slips: Slip[] = garbled < 0 ? [] : [{ offset: garbled, cause: 'the file is not UTF-8; save it as UTF-8' }];
  const fields = new Set<string>();
  visit(
    text,
    {
      onError: (error, offset) => slips.push(slipAt(text, offset, printParseErrorCode(error))),
      onObjectProperty(name, offset, _length, _line, _column, path) {
        const field = JSON.stringify([...path(), name]);
        if (fields.has(field)) slips.push({ offset, cause: `the field "${name}" is there twice` });
        fields.add(field);
      },
    },
    { disallowComments: true },
  );
  return slips[0] && `${lineAt(text, slips[0].offset)}: ${slips[0].cause}`;
}
