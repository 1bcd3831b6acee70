<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
        <path android:pathData="M22 45Q32 44 39 30Q45 42 54 45Q63 42 69 30Q76 44 86 45" android:strokeColor="#2B1D16"
            android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M54 83C44 76 36 70 36 61.5C36 52 48.5 48.5 54 58C59.5 48.5 72 52 72 61.5C72 70 64 76 54 83Z" android:fillColor="#FFFFFF" />
    </group>
</vector>
