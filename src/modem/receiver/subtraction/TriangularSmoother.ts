/** Convolution with a triangular window of any length in linear time, by a double prefix sum. */
export class TriangularSmoother {
  private readonly sums: Float64Array;

  constructor(
    length: number,
    private readonly maxRadius: number,
  ) {
    this.sums = new Float64Array(length + 2 * maxRadius);
  }

  /** Sets output[i] = Σ_j input[j] × max(radius - |i - j|, 0). The two arrays may be the same. */
  smoothValues(input: Float64Array, radius: number, output: Float64Array): void {
    const { sums, maxRadius } = this;
    let sum = 0;
    let doubleSum = 0;
    for (let index = 0; index < input.length + radius; index++) {
      sums[maxRadius + index] = doubleSum;
      if (index < input.length) {
        sum += input[index];
      }
      doubleSum += sum;
    }
    for (let index = 0, centre = maxRadius; index < output.length; index++, centre++) {
      output[index] = sums[centre + radius] - 2 * sums[centre] + sums[centre - radius];
    }
  }
}
