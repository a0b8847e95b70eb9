/** Small enough that a delta of a few items rewrites little, also with 20 scans on each. */
const chunkSize = 100;

export interface Chunk<Item> {
  index: number;
  items: Item[];
}

/** A downloaded list in memory, divided into the chunks in which its owner stores it. */
export class ChunkedList<Item extends {id: string}> {
  /** The owner clears it once it has stored them. */
  readonly unsavedChunks = new Set<Chunk<Item>>();
  private readonly chunks: Chunk<Item>[];
  private readonly locations = new Map<string, {chunk: Chunk<Item>; itemIndex: number}>();

  constructor(storedChunks: Chunk<Item>[] = []) {
    this.chunks = [...storedChunks].sort((left, right) => left.index - right.index);
    for (const chunk of this.chunks) {
      chunk.items.forEach((item, itemIndex) => this.locations.set(item.id, {chunk, itemIndex}));
    }
  }

  findItem(id: string): Item | undefined {
    const location = this.locations.get(id);
    return location?.chunk.items[location.itemIndex];
  }

  listItems(): Item[] {
    return this.chunks.flatMap(chunk => chunk.items);
  }

  putItem(item: Item): void {
    const location = this.locations.get(item.id) ?? this.allocateLocation();
    location.chunk.items[location.itemIndex] = item;
    this.locations.set(item.id, location);
    this.unsavedChunks.add(location.chunk);
  }

  private allocateLocation() {
    let chunk = this.chunks.at(-1);
    if (!chunk || chunk.items.length >= chunkSize) {
      chunk = {index: this.chunks.length, items: []};
      this.chunks.push(chunk);
    }
    return {chunk, itemIndex: chunk.items.length};
  }
}
