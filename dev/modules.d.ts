declare module '@fontsource-variable/inter';

// webpack resolves these imports to URLs.
declare module '*.glb' {
  const url: string;
  export default url;
}
declare module '*.mp4' {
  const url: string;
  export default url;
}
declare module '*.pdf' {
  const url: string;
  export default url;
}
