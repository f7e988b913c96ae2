<resources>
    <color name="background">#000000</color>
    <color name="accent">#34D399</color>
</resources>
