import { decodeChunk, type Chunk, type Contents } from './chunks';
import type { Folder } from './types';

export type ReadFailure = 'corrupt' | 'newer' | 'unavailable';

/** The result for each chunk, by file name. */
export type ChunkReader = (chunks: Chunk[]) => Promise<Map<string, Contents | ReadFailure>>;

/** After this many in a row the cloud itself is taken to be refusing, and is not asked for every other file. */
const MAX_ERRORS = 3;

export function createChunkReader(folder: Folder): ChunkReader {
  const errorCounts = new Map<string, number>();
  const errorsOf = ({ name }: Chunk): number => errorCounts.get(name) ?? 0;
  /** Downloading these again is of no use until the app is updated. */
  const tooNew = new Set<string>();

  async function read(chunk: Chunk): Promise<Contents | ReadFailure> {
    if (tooNew.has(chunk.name)) return 'newer';
    const text = await folder.read(chunk.name);
    const result = text === null ? 'unavailable' : await decodeChunk(chunk, text);
    if (result === 'newer') tooNew.add(chunk.name);
    return result;
  }

  return async (chunks) => {
    const results = new Map<string, Contents | ReadFailure>(chunks.map(({ name }) => [name, 'unavailable']));
    let errorsInARow = 0;
    // Files that failed before go last, so that they never keep healthy ones from being read.
    for (const chunk of [...chunks].sort((a, b) => errorsOf(a) - errorsOf(b))) {
      try {
        results.set(chunk.name, await read(chunk));
        errorsInARow = 0;
      } catch {
        errorCounts.set(chunk.name, errorsOf(chunk) + 1);
        if (++errorsInARow === MAX_ERRORS) break;
      }
    }
    return results;
  };
}
