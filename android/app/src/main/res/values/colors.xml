<resources>
    <color name="brand">#FF8A3C</color>
    <color name="primary">#BF4C00</color>
</resources>
