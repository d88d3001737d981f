/** A named choice that changes how a stand-in behaves. The first option is the default. */
export interface SwitchDefinition<Option extends string = string> {
  name: string;
  label: string;
  options: readonly [Option, ...Option[]];
}

export function defineSwitch<const Option extends string>(
  name: string,
  label: string,
  options: readonly [Option, ...Option[]]
): SwitchDefinition<Option> {
  return { name, label, options };
}

interface SwitchStorage {
  getItem(key: string): string | null | undefined;
  setItem(key: string, value: string): void;
}

export function getSwitchKey(name: string): string {
  return `switch:${name}`;
}

export class Switches {
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: SwitchStorage) {}

  get<Option extends string>({ name, options }: SwitchDefinition<Option>): Option {
    const storedValue = this.storage.getItem(getSwitchKey(name));
    return options.find((option) => option === storedValue) ?? options[0];
  }

  set<Option extends string>(
    definition: SwitchDefinition<Option>,
    value: NoInfer<Option>
  ): void {
    this.storage.setItem(getSwitchKey(definition.name), value);
    this.notify();
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notify(): void {
    this.listeners.forEach((listener) => listener());
  }
}
