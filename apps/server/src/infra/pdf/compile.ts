// The child process of `typeset`.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

const { resolve } = createRequire(import.meta.url);
const FONTS = [
  resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
];

const [, , workspace = ''] = process.argv;
const fontBlobs = FONTS.map((font) => readFileSync(font));
const compiler = NodeCompiler.create({ workspace, fontArgs: [{ fontBlobs }] });
const compiled = compiler.compile({ mainFilePath: join(workspace, 'main.typ') });

if (compiled.result) {
  writeFileSync(join(workspace, 'main.pdf'), compiler.pdf(compiled.result));
} else {
  compiled.printErrors();
  process.exitCode = 1;
}
