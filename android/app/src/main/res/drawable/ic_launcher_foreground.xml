<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="126"
    android:viewportHeight="126">
    <!-- Centres the outline from assets/logo.svg, which is 84 units wide. -->
    <group
        android:translateX="21"
        android:translateY="21">
        <path
            android:pathData="M28,26 h28 a7,7 0 0 1 7,7 v22 a7,7 0 0 1 -7,7 h-28 a7,7 0 0 1 -7,-7 v-22 a7,7 0 0 1 7,-7 z M32,21 v9 M52,21 v9 M21,37 l21,14 l21,-14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
