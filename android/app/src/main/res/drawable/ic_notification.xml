<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
    <path android:pathData="M50 36V83" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="4" />
    <group android:translateX="50" android:translateY="75" android:rotation="62">
        <path android:fillColor="#FFFFFF" android:pathData="M0 0C12.5 -9.9 8.6 -26.4 0 -33C-8.6 -26.4 -12.5 -9.9 0 0" />
    </group>
    <group android:translateX="50" android:translateY="75" android:rotation="-62">
        <path android:fillColor="#FFFFFF" android:pathData="M0 0C12.5 -9.9 8.6 -26.4 0 -33C-8.6 -26.4 -12.5 -9.9 0 0" />
    </group>
    <group android:translateX="50" android:translateY="58" android:rotation="56">
        <path android:fillColor="#FFFFFF" android:pathData="M0 0C10.6 -8.4 7.3 -22.4 0 -28C-7.3 -22.4 -10.6 -8.4 0 0" />
    </group>
    <group android:translateX="50" android:translateY="58" android:rotation="-56">
        <path android:fillColor="#FFFFFF" android:pathData="M0 0C10.6 -8.4 7.3 -22.4 0 -28C-7.3 -22.4 -10.6 -8.4 0 0" />
    </group>
    <group android:translateX="50" android:translateY="43" android:rotation="50">
        <path android:fillColor="#FFFFFF" android:pathData="M0 0C8 -6.3 5.5 -16.8 0 -21C-5.5 -16.8 -8 -6.3 0 0" />
    </group>
    <group android:translateX="50" android:translateY="43" android:rotation="-50">
        <path android:fillColor="#FFFFFF" android:pathData="M0 0C8 -6.3 5.5 -16.8 0 -21C-5.5 -16.8 -8 -6.3 0 0" />
    </group>
    <group android:translateX="50" android:translateY="35" android:rotation="0">
        <path android:fillColor="#FFFFFF" android:pathData="M0 0C8 -6.3 5.5 -16.8 0 -21C-5.5 -16.8 -8 -6.3 0 0" />
    </group>
</vector>
