// The native half of expo-image-manipulator. An "image" here is a JSON file holding its size.
import fs from 'node:fs/promises';

import { fakePhone, parseFileUri } from './fakePhone';

interface Size {
  width: number;
  height: number;
}

class NativeObject {
  constructor() {
    fakePhone.unreleasedObjects.add(this);
  }

  release(): void {
    fakePhone.unreleasedObjects.delete(this);
  }
}

class ImageRef extends NativeObject {
  readonly width: number;
  readonly height: number;

  constructor({ width, height }: Size) {
    super();
    this.width = width;
    this.height = height;
  }

  async saveAsync(options: object): Promise<{ uri: string }> {
    const content = JSON.stringify({ width: this.width, height: this.height, ...options });
    return { uri: fakePhone.writeCacheFile('ImageManipulator', '.jpg', content) };
  }
}

class Context extends NativeObject {
  private readonly uri: string;
  private targetSize: Partial<Size> = {};

  constructor(uri: string) {
    super();
    this.uri = uri;
  }

  resize(targetSize: Partial<Size>): this {
    this.targetSize = targetSize;
    return this;
  }

  async renderAsync(): Promise<ImageRef> {
    const size: Size = JSON.parse(await fs.readFile(parseFileUri(this.uri), 'utf8'));
    const aspectRatio = size.width / size.height;
    const { width, height } = this.targetSize;
    // As on Android, an omitted edge is truncated, and a bitmap cannot have an edge of 0.
    const resized = {
      width: width ?? (height ? Math.trunc(height * aspectRatio) : size.width),
      height: height ?? (width ? Math.trunc(width / aspectRatio) : size.height),
    };
    if (resized.width < 1 || resized.height < 1) throw new Error('width and height must be > 0');
    return new ImageRef(resized);
  }
}

export const imageManipulatorModule = { Context, manipulate: (uri: string) => new Context(uri) };
