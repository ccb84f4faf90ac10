import com.google.zxing.EncodeHintType;
import com.google.zxing.WriterException;
import com.google.zxing.qrcode.decoder.ErrorCorrectionLevel;
import com.google.zxing.qrcode.encoder.ByteMatrix;
import com.google.zxing.qrcode.encoder.Encoder;
import java.nio.ByteBuffer;
import java.util.Map;
import java.util.Random;

/** Renders the Y plane of a camera frame with a centred QR code, soft edges and sensor noise. */
final class FrameRenderer {
  static final int WIDTH = 1280;
  static final int HEIGHT = 960;

  private static final int CODE_SIZE_PIXELS = 650;
  private static final int NOISE_AMPLITUDE = 8;
  private static final double[] SAMPLE_OFFSETS = {-0.6, 0, 0.6};

  int rowStride = WIDTH;
  double rotationDegrees = 0;
  int moduleLuminance = 40;
  int backgroundLuminance = 210;

  /** As on Android, the buffer is direct and its last row has no padding. */
  ByteBuffer renderFrame(String text) throws WriterException {
    ByteMatrix modules =
        Encoder.encode(text, ErrorCorrectionLevel.L, Map.of(EncodeHintType.CHARACTER_SET, "UTF-8"))
            .getMatrix();
    ByteBuffer plane = ByteBuffer.allocateDirect(rowStride * (HEIGHT - 1) + WIDTH);
    Random random = new Random(1);
    for (int y = 0; y < HEIGHT; y++) {
      for (int x = 0; x < WIDTH; x++) {
        int noise = random.nextInt(2 * NOISE_AMPLITUDE + 1) - NOISE_AMPLITUDE;
        plane.put(y * rowStride + x, (byte) (averageLuminance(modules, x, y) + noise));
      }
    }
    return plane;
  }

  private int averageLuminance(ByteMatrix modules, int x, int y) {
    int sum = 0;
    for (double offsetY : SAMPLE_OFFSETS) {
      for (double offsetX : SAMPLE_OFFSETS) {
        sum += isModuleSet(modules, x + offsetX, y + offsetY) ? moduleLuminance : backgroundLuminance;
      }
    }
    return sum / (SAMPLE_OFFSETS.length * SAMPLE_OFFSETS.length);
  }

  private boolean isModuleSet(ByteMatrix modules, double x, double y) {
    int moduleCount = modules.getWidth();
    double scale = (double) moduleCount / CODE_SIZE_PIXELS;
    double centredX = (x - WIDTH / 2.0) * scale;
    double centredY = (y - HEIGHT / 2.0) * scale;
    double sine = Math.sin(Math.toRadians(rotationDegrees));
    double cosine = Math.cos(Math.toRadians(rotationDegrees));
    int column = (int) Math.floor(centredX * cosine + centredY * sine + moduleCount / 2.0);
    int row = (int) Math.floor(centredY * cosine - centredX * sine + moduleCount / 2.0);
    boolean isInsideCode = column >= 0 && column < moduleCount && row >= 0 && row < moduleCount;
    return isInsideCode && modules.get(column, row) == 1;
  }
}
