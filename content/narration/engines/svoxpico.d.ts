/** The package ships no types. Numbers are pointers or sizes; `_pico_*` returns a status code. */
declare module '@echogarden/svoxpico-wasm' {
  export interface PicoModule {
    FS: { writeFile(path: string, data: Uint8Array): void };
    HEAPU8: Uint8Array;
    getValue(pointer: number, type: 'i16' | 'i32'): number;
    _malloc(size: number): number;
    _free(pointer: number): void;
    _pico_initialize(memory: number, size: number, outSystem: number): number;
    _pico_loadResource(system: number, fileName: number, outResource: number): number;
    _pico_getResourceName(system: number, resource: number, outName: number): number;
    _pico_createVoiceDefinition(system: number, voiceName: number): number;
    _pico_addResourceToVoiceDefinition(system: number, voiceName: number, name: number): number;
    _pico_newEngine(system: number, voiceName: number, outEngine: number): number;
    _pico_putTextUtf8(engine: number, text: number, size: number, outSize: number): number;
    _pico_getData(
      engine: number,
      buffer: number,
      size: number,
      outSize: number,
      outType: number,
    ): number;
  }

  export default function loadPicoModule(): Promise<PicoModule>;
}
