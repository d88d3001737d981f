/** three registers geometries only to forget undisposed ones; the app disposes its own. */
class InertFinalizationRegistry {
  register(): void {}
  unregister(): void {}
}

interface ThreeGlobals {
  process: { emitWarning?: () => void };
  FinalizationRegistry?: typeof InertFinalizationRegistry;
}

/** Defines what three uses and Hermes lacks. Must run before three is imported. */
export function installThreeGlobals(): void {
  const globals = globalThis as unknown as ThreeGlobals;
  // Called by three's CommonJS entry, which @react-three/fiber/native requires.
  globals.process.emitWarning ??= () => {};
  // Instantiated by WebGLRenderer's constructor.
  globals.FinalizationRegistry ??= InertFinalizationRegistry;
}
