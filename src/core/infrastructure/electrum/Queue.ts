/** A FIFO queue with amortized constant-time operations. `Array.shift` is linear on Hermes. */
export class Queue<Item> {
  private incoming: Item[] = [];
  /** In reverse order. */
  private outgoing: Item[] = [];

  enqueue(item: Item): void {
    this.incoming.push(item);
  }

  dequeue(): Item | undefined {
    if (this.outgoing.length === 0 && this.incoming.length > 0) {
      this.outgoing = this.incoming.reverse();
      this.incoming = [];
    }
    return this.outgoing.pop();
  }

  /** Removes the items that satisfy `predicate`, and returns them in order. */
  removeWhere(predicate: (item: Item) => boolean): Item[] {
    const items = this.outgoing.reverse().concat(this.incoming);
    this.outgoing = [];
    this.incoming = items.filter(item => !predicate(item));
    return items.filter(predicate);
  }
}
