import { createSerialQueue } from '@benchpot/domain/serialQueue';
import { ParserProcess, type ParserOptions } from './ParserProcess';

/** Returns a function that parses one file at a time, so that concurrent uploads cost one process. */
export function createParserQueue() {
  const enqueueTask = createSerialQueue();
  let parser: ParserProcess | undefined;

  async function parseFile(options: ParserOptions, request: object) {
    if (!parser?.canServe(options)) {
      parser?.killProcess();
      parser = new ParserProcess(options);
    }
    const result = await parser.parseFile(request);
    if ('failure' in result) parser.killProcess();
    return result;
  }

  return (options: ParserOptions, request: object) =>
    enqueueTask(() => parseFile(options, request));
}
