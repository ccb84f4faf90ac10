<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#09090A</color>
    <color name="accent">#F2B632</color>
</resources>
