<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32" android:translateY="32">
        <path
            android:pathData="M10.35,43.5 A25,25 0 1 1 53.65,43.5"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5"
            android:strokeAlpha="0.4"
            android:strokeLineCap="round" />
        <path
            android:pathData="M10.35,43.5 A25,25 0 0 1 48.07,11.85"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5"
            android:strokeLineCap="round" />
        <path
            android:pathData="M35,17 L23,33.5 H31 L29,45 L41,28.5 H33 Z"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M14,55.5 q4.5,-5 9,0 t9,0 t9,0 t9,0"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4"
            android:strokeLineCap="round" />
    </group>
</vector>
