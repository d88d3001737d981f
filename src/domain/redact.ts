const REDACTION = '[redacted]';

const SENSITIVE_PATTERNS = [
  // Bearer credentials and JSON Web Tokens.
  /Bearer\s+\S+/gi,
  /eyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  // URLs, paths and the names of media files.
  /\S*\/\S*/g,
  /\S+\.(?:mp4|mov|glb)\b/gi,
  // Email addresses and UUIDs, which identify orders, sessions and devices.
  /[\w.+-]+@[\w-]+\.[\w.-]+/g,
  /\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/gi,
  // Unlock codes in any case, grouped or not. Prose of the same shape is lost with them.
  /\b(?:[A-HJ-NP-Z2-9]{4}[\s-]?){2,}[A-HJ-NP-Z2-9]{4}\b/gi,
];

/** Replaces codes, tokens, paths and identifiers in text that leaves the device. */
export function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, REDACTION),
    text
  );
}
