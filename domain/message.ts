/** Text that the domain asks for by key. `utils/say` words it in the user's language. */
export interface Message {
  key: string;
  values?: Record<string, string | number | Message>;
}

export function message(key: string, values?: Message["values"]): Message {
  return values ? { key, values } : { key };
}
