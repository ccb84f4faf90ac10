<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F7F7F5</color>
    <color name="accent">#845C00</color>
    <color name="launcher_background">#09090A</color>
    <color name="launcher_foreground">#F2B632</color>
</resources>
