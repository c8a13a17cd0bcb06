<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group
        android:pivotX="16"
        android:pivotY="16"
        android:rotation="35"
        android:translateX="16"
        android:translateY="16">
        <path
            android:fillColor="@color/brand"
            android:pathData="M13,0h6a2.5,2.5 0,0 1,2.5 2.5v27a2.5,2.5 0,0 1,-2.5 2.5h-6a2.5,2.5 0,0 1,-2.5 -2.5v-27a2.5,2.5 0,0 1,2.5 -2.5z" />
        <path
            android:pathData="M10.5,7h6M10.5,12h4M10.5,17h6M10.5,22h4"
            android:strokeColor="@color/header"
            android:strokeLineCap="round"
            android:strokeWidth="1.8" />
    </group>
</vector>
