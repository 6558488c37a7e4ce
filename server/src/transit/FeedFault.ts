/** Why a live feed gave nothing to use. Its message is logged, so it never quotes an address or a key. */
export class FeedFault extends Error {
  constructor(
    message: string,
    /** How long the operator asks to be left alone. */
    readonly pauseMs = 0,
  ) {
    super(message);
  }
}
