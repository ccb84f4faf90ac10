import com.google.zxing.WriterException;
import com.mrousavy.camera.core.QrFrameDecoder;
import java.util.Objects;
import java.util.Random;
import java.util.function.Consumer;

/** Exits with an error at the first frame that QrFrameDecoder does not read as expected. */
public final class QrFrameDecoderCheck {
  private static final String BASE58_ALPHABET =
      "123456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz";

  /** One instance for all frames, as in the app, so that its buffer is reused and resized. */
  private static final QrFrameDecoder DECODER = new QrFrameDecoder();

  public static void main(String[] arguments) throws WriterException {
    String descriptor = buildMultisigDescriptor(3);

    assertDecodes("a descriptor with 3 keys", descriptor, frame -> {});
    assertDecodes("a descriptor with 7 keys", buildMultisigDescriptor(7), frame -> {});
    assertDecodes("a descriptor with 15 keys", buildMultisigDescriptor(15), frame -> {});
    assertDecodes("an alphanumeric BBQr part", "B$2U0201" + "MFRGGZDF".repeat(60), frame -> {});
    assertDecodes("UTF-8 text", "{\"label\":\"\u00c9pargne \u20bf\"}", frame -> {});
    assertDecodes("rowStride above width", descriptor, frame -> frame.rowStride = 1536);
    assertDecodes("rotation by 90 degrees", descriptor, frame -> frame.rotationDegrees = 90);
    assertDecodes("rotation by 17 degrees", descriptor, frame -> frame.rotationDegrees = 17);
    assertDecodes("low contrast", descriptor, frame -> frame.moduleLuminance = 150);
    assertDecodes(
        "light modules on a dark background",
        descriptor,
        frame -> {
          frame.moduleLuminance = 210;
          frame.backgroundLuminance = 40;
        });

    FrameRenderer blankFrame = new FrameRenderer();
    blankFrame.moduleLuminance = blankFrame.backgroundLuminance;
    assertEqual("a frame without a code", null, renderAndDecode(blankFrame, descriptor));
  }

  private static void assertDecodes(String name, String text, Consumer<FrameRenderer> configure)
      throws WriterException {
    FrameRenderer renderer = new FrameRenderer();
    configure.accept(renderer);
    assertEqual(name, text, renderAndDecode(renderer, text));
  }

  private static String renderAndDecode(FrameRenderer renderer, String text)
      throws WriterException {
    return DECODER.decode(
        renderer.renderFrame(text), renderer.rowStride, FrameRenderer.WIDTH, FrameRenderer.HEIGHT);
  }

  private static void assertEqual(String name, String expectedText, String decodedText) {
    if (!Objects.equals(expectedText, decodedText)) {
      throw new AssertionError(name + ": expected " + expectedText + ", received " + decodedText);
    }
    System.out.println("ok: " + name);
  }

  /** The keys are random characters: only their length and alphabet affect the QR code. */
  private static String buildMultisigDescriptor(int keyCount) {
    Random random = new Random(keyCount);
    StringBuilder descriptor = new StringBuilder("wsh(sortedmulti(2");
    for (int keyIndex = 0; keyIndex < keyCount; keyIndex++) {
      descriptor.append(String.format(",[%08x/48h/0h/0h/2h]xpub", random.nextInt()));
      random
          .ints(107, 0, BASE58_ALPHABET.length())
          .forEach(index -> descriptor.append(BASE58_ALPHABET.charAt(index)));
      descriptor.append("/<0;1>/*");
    }
    return descriptor.append("))").toString();
  }
}
