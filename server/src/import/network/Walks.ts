/** The shortest walks between a square's corners, as lines are added. */
export class Walks {
  private readonly metres: Float32Array;

  constructor(private readonly size: number) {
    this.metres = new Float32Array(size * size).fill(Infinity);
    for (let i = 0; i < size; i++) {
      this.metres[i * size + i] = 0;
    }
  }

  between(a: number, b: number) {
    return this.metres[a * this.size + b];
  }

  add(a: number, b: number, lengthM: number) {
    const {metres, size} = this;
    for (let i = 0; i < size; i++) {
      const viaA = metres[i * size + a] + lengthM;
      if (viaA < metres[i * size + b]) {
        for (let j = 0; j < size; j++) {
          const total = viaA + metres[b * size + j];
          if (total < metres[i * size + j]) {
            metres[i * size + j] = metres[j * size + i] = total;
          }
        }
      }
    }
  }
}
