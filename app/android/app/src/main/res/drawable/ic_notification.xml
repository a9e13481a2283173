<!-- Generated from assets/icon.svg by scripts/icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="50" android:viewportHeight="50">
    <group android:translateX="-11" android:translateY="-11">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M26.5,25 V22.5 a9.5,9.5 0 0 1 19,0 V25 H49 a4,4 0 0 1 4,3.7 L54.8,51.6 a5,5 0 0 1 -5,5.4 H22.2 a5,5 0 0 1 -5,-5.4 L19,28.7 a4,4 0 0 1 4,-3.7 Z M30,25 H42 V22.5 a6,6 0 0 0 -12,0 Z M24.5,45.5 v3 a2.75,2.75 0 0 0 5.5,0 v-3 a2.75,2.75 0 0 0 -5.5,0 Z M33.25,40 v8.5 a2.75,2.75 0 0 0 5.5,0 v-8.5 a2.75,2.75 0 0 0 -5.5,0 Z M42,34.5 v14 a2.75,2.75 0 0 0 5.5,0 v-14 a2.75,2.75 0 0 0 -5.5,0 Z" />
    </group>
</vector>
