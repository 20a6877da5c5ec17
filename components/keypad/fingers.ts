/** A key under a finger. */
export interface Target {
  press: () => void;
  shade: (isHeld: boolean) => void;
}

export interface Touch {
  id: string;
  x: number;
  at: number;
}

/** A tap can slide a little. A back swipe goes further than this before it counts. */
const SWIPE_DISTANCE = 24;

interface Finger extends Touch {
  target: Target | null;
  /** At the screen's edge: pressed only once the touch proves to be no back swipe. */
  waits: boolean;
}

/** The fingers on a screen. Each presses its key once, in the order in which they landed. */
export class Fingers {
  private readonly down = new Map<string, Finger>();

  /** `stillDown` names every finger on the screen, since a swipe's end may go unreported. */
  land(
    touch: Touch,
    stillDown: readonly string[],
    atEdge: boolean,
    find: () => Target | null,
  ): void {
    // Fingers that land together on two views are all reported to both.
    if (this.down.get(touch.id)?.at === touch.at) return;
    for (const [id, finger] of [...this.down]) {
      if (id === touch.id || !stillDown.includes(id)) this.cancel(id);
      // The system takes no swipe from two fingers.
      else this.confirm(finger);
    }
    const finger = { ...touch, target: find(), waits: true };
    this.down.set(touch.id, finger);
    if (!atEdge) this.confirm(finger);
    finger.target?.shade(true);
  }

  move({ id, x }: Touch): void {
    const finger = this.down.get(id);
    if (finger?.waits && Math.abs(x - finger.x) > SWIPE_DISTANCE) this.cancel(id);
  }

  /** True when the finger was on a key. */
  lift(touch: Touch): boolean {
    this.move(touch);
    const finger = this.down.get(touch.id);
    if (finger) this.confirm(finger);
    this.cancel(touch.id);
    return Boolean(finger?.target);
  }

  cancel(id: string): void {
    this.down.get(id)?.target?.shade(false);
    this.down.delete(id);
  }

  private confirm(finger: Finger): void {
    if (!finger.waits) return;
    finger.waits = false;
    finger.target?.press();
  }
}
