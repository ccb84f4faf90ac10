<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon/mark.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="116"
    android:viewportHeight="116">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M28,4.75a23.25,23.25 0 1,0 0,46.5a23.25,23.25 0 1,0 0,-46.5z"
            android:strokeColor="@color/launcher_foreground"
            android:strokeWidth="4.25" />
        <path
            android:pathData="M18.75,21h18.5M18.75,28h18.5M18.75,35h18.5M28,13.5v2.25M28,40.25v2.25"
            android:strokeColor="@color/launcher_foreground"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
