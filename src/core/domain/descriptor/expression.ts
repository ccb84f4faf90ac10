import { AppError } from '../errors/AppError';

const MAX_NESTING_DEPTH = 64;

/** A node of a descriptor's syntax tree. A taproot branch `{a,b}` is a call with an empty name. */
export interface Expression {
  /** The function name, or the whole text of a key or number. */
  readonly name: string;
  /** Null for a key or number. */
  readonly operands: readonly Expression[] | null;
}

export function parseExpression(text: string): Expression {
  const tokens = text.match(/[(){},]|[^(){},]+/g) ?? [];
  let tokenIndex = 0;

  function readToken(pattern: RegExp): string | null {
    const token = tokens[tokenIndex];
    if (token === undefined || !pattern.test(token)) {
      return null;
    }
    tokenIndex += 1;
    return token;
  }

  function readExpression(depth: number): Expression {
    if (depth > MAX_NESTING_DEPTH) {
      throw new AppError('import_too_nested', `nesting depth must be at most ${MAX_NESTING_DEPTH}`);
    }
    const name = readToken(/^[^(){},]/) ?? '';
    const openingBracket = readToken(/^[({]/);
    if (openingBracket === null) {
      return { name, operands: null };
    }
    const operands = [readExpression(depth + 1)];
    while (readToken(/^,/) !== null) {
      operands.push(readExpression(depth + 1));
    }
    if (readToken(openingBracket === '(' ? /^\)/ : /^\}/) === null) {
      throw new AppError('descriptor_invalid', `closing bracket expected at token ${tokenIndex}`);
    }
    if (name === 'musig') {
      // BIP-390 puts a derivation path after the closing parenthesis.
      readToken(/^\//);
    }
    return { name, operands };
  }

  const expression = readExpression(0);
  if (tokenIndex < tokens.length) {
    throw new AppError('descriptor_invalid', `end of descriptor expected at token ${tokenIndex}`);
  }
  return expression;
}
