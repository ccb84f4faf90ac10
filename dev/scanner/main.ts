import path from 'node:path';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import { runProcess } from '../node/runProcess';

/** The default is the file of Debian's package libzxing-core-java. */
const ZXING_JAR = process.env.ZXING_JAR ?? '/usr/share/java/core.jar';

const SOURCE_FILES = [
  'node_modules/react-native-vision-camera/android/src/main/java/com/mrousavy/camera/core/QrFrameDecoder.java',
  'dev/scanner/FrameRenderer.java',
  'dev/scanner/QrFrameDecoderCheck.java',
];

/** Compiles the patched package's Android QR decoder and runs it on rendered camera frames. */
async function checkScanner(outputDirectory: string): Promise<void> {
  await runProcess('javac', ['-cp', ZXING_JAR, '-d', outputDirectory, ...SOURCE_FILES]);
  const classPath = [ZXING_JAR, outputDirectory].join(path.delimiter);
  process.stdout.write(await runProcess('java', ['-cp', classPath, 'QrFrameDecoderCheck']));
}

checkScanner(createTemporaryDirectory('scanner-')).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
