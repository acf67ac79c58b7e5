<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <!-- Centres the outline from assets/logo.svg, which is 84 units wide. -->
    <group
        android:translateX="-16"
        android:translateY="-16">
        <path
            android:pathData="M28,26 h28 a7,7 0 0 1 7,7 v22 a7,7 0 0 1 -7,7 h-28 a7,7 0 0 1 -7,-7 v-22 a7,7 0 0 1 7,-7 z M32,21 v9 M52,21 v9 M21,37 l21,14 l21,-14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.4" />
    </group>
</vector>
