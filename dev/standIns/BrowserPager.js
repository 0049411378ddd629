import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

/** Stands in for react-native-pager-view with CSS scroll snapping. */
export function BrowserPager({ onPageSelected, style, children }) {
  function reportPage({ currentTarget: { scrollLeft, clientWidth } }) {
    onPageSelected({ nativeEvent: { position: Math.round(scrollLeft / clientWidth) } })
  }

  return (
    <View style={style}>
      <div
        tabIndex={0}
        onScroll={reportPage}
        style={{
          position: 'absolute',
          inset: 0,
          display: 'flex',
          overflowX: 'auto',
          scrollSnapType: 'x mandatory',
          scrollbarWidth: 'none',
        }}
      >
        {Children.map(children, child => (
          <View style={styles.page}>{child}</View>
        ))}
      </div>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { width: '100%', overflow: 'hidden', scrollSnapAlign: 'start' },
})
