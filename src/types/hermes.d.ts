// Globals that Hermes has and React Native's types leave out.
declare function btoa(latin1: string): string;

declare class TextEncoder {
  encode(text: string): Uint8Array;
}
