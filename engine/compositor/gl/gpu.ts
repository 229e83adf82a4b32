import { createProgramInfo, type ProgramInfo } from "twgl.js";
import { Fault } from "@/mix/fault";
import type { Surface } from "./surface";

export type Uniforms = Record<string, number | number[] | WebGLTexture>;

/** Somewhere to draw. Its kind selects a branch of `output.glsl`. */
export type Sheet =
  | { kind: "CANVAS" }
  | {
      kind: "LUMA" | "CHROMA" | "PACKED_LUMA" | "PACKED_CHROMA";
      surface: Surface;
    };

export interface Pass {
  vertex: string;
  fragment: string;
  /** Quads blended over what is there. Without it, one quad replaces all. */
  pieces?: number;
}

/** A member of the shaders' `given` goes by its own name. */
function setUniforms({ uniformSetters }: ProgramInfo, values: Uniforms): void {
  for (const [name, set] of Object.entries(uniformSetters)) {
    const value = values[name.replace("given.", "")];
    if (value !== undefined) set(value);
  }
}

/** Runs passes, compiling each the first time that it is used. */
export class Gpu {
  private readonly programs = new Map<string, ProgramInfo>();
  private isRehearsing = false;

  constructor(readonly gl: WebGL2RenderingContext) {
    gl.disable(gl.DITHER);
    gl.pixelStorei(gl.UNPACK_ALIGNMENT, 1);
    gl.pixelStorei(gl.PACK_ALIGNMENT, 1);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
  }

  draw(pass: Pass, sheets: Sheet[], uniforms: Uniforms): void {
    const { gl } = this;
    if (pass.pieces) gl.enable(gl.BLEND);
    else gl.disable(gl.BLEND);
    for (const sheet of sheets) {
      const program = this.programFor(pass, sheet);
      const width = this.aimAt(sheet);
      gl.useProgram(program.program);
      setUniforms(program, { ...uniforms, texel: 1 / width });
      gl.drawArraysInstanced(gl.TRIANGLE_STRIP, 0, 4, pass.pieces ?? 1);
    }
  }

  /** Drivers finish compiling on a first draw, so this draws, on no pixels. */
  rehearse(draws: () => void): void {
    this.isRehearsing = true;
    try {
      draws();
    } finally {
      this.isRehearsing = false;
    }
    this.gl.flush();
  }

  /** Gives the sheet's width in texels. */
  private aimAt(sheet: Sheet): number {
    const { gl } = this;
    const isCanvas = sheet.kind === "CANVAS";
    if (isCanvas) gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    else sheet.surface.bind();
    const { width, height } = isCanvas ? gl.canvas : sheet.surface.size;
    gl.viewport(this.isRehearsing ? width : 0, 0, width, height);
    return width;
  }

  private programFor(pass: Pass, { kind }: Sheet): ProgramInfo {
    const key = kind + pass.fragment;
    const program = this.programs.get(key) ?? this.compile(pass, kind);
    this.programs.set(key, program);
    return program;
  }

  private compile(pass: Pass, kind: Sheet["kind"]): ProgramInfo {
    const head = `#version 300 es
precision highp float;
precision highp int;
precision mediump sampler2D;
#define SHEET_${kind}
`;
    const sources = [head + pass.vertex, head + pass.fragment];
    return createProgramInfo(this.gl, sources, (log: string) => {
      const cause = /ERROR.*/.exec(log)?.[0] ?? "no reason given";
      throw new Fault("unsupported", `A look cannot be drawn here: ${cause}`);
    });
  }
}
